import { useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { FieldErrorViewsContext } from '../../hooks/useErrorScrolling';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

export function ErrorText({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row>
      <Icon name="alert-circle-outline" size={18} tone="danger" />
      <AppText variant="small" tone="danger" role="alert">
        {message}
      </AppText>
    </Row>
  );
}

/** A validation error. It registers with its Screen, which scrolls to the first one on submit. */
export function FieldError({ message }) {
  const errorViews = useContext(FieldErrorViewsContext);
  const viewRef = useRef(null);

  useEffect(() => {
    const view = viewRef.current;
    errorViews.add(view);
    return () => errorViews.delete(view);
  }, [errorViews]);

  return (
    <View ref={viewRef} collapsable={false}>
      <ErrorText message={message} />
    </View>
  );
}
