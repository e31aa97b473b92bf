import { SheetOverlayHost } from './OverlayHost';
import { SheetModal, type SheetProps } from './SheetModal';

/** A sheet whose content can call `useOverlay`: dialogs and toasts open above it. */
export function BottomSheet(props: SheetProps) {
  return <SheetModal {...props} foreground={<SheetOverlayHost visible={props.visible} />} />;
}
