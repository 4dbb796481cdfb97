import { LoadingState } from '../common/LoadingState';
import { Notice } from '../common/Notice';

/** Shows the loading or error state of a useHistory query. */
export function HistoryStatus({ status, onRetry }) {
  if (status === 'loading') return <LoadingState label="Looking further back" />;
  if (status !== 'error') return null;
  return (
    <Notice
      icon="alert-circle-outline"
      title="Your history couldn’t be read"
      message="Nothing has been changed."
      action={{ label: 'Try again', onPress: onRetry }}
      isAnnounced
    />
  );
}
