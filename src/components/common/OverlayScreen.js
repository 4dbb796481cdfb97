import { Overlay } from './Overlay';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** A full screen that returns a result to the component that shows it. */
export function OverlayScreen({ title, headerAction, onClose, ...screenProps }) {
  return (
    <Overlay onClose={onClose}>
      <Screen
        header={<ScreenHeader title={title} action={headerAction} isModal onClose={onClose} />}
        {...screenProps}
      />
    </Overlay>
  );
}
