import {useState} from 'react';
import {BottomSheet} from '@components/bottomSheets/BottomSheet';
import {useStarterText} from '../useStarterText';
import {TemplateItems} from './TemplateItems';

/** Opens when mounted. `onClosed` should unmount it. */
export function StarterPreviewSheet({starter, onClosed}) {
  const translateText = useStarterText();
  const [isVisible, setIsVisible] = useState(true);
  return (
    <BottomSheet
      isVisible={isVisible}
      title={translateText(starter.name)}
      onClose={() => setIsVisible(false)}
      onHidden={onClosed}>
      <TemplateItems items={starter.items} />
    </BottomSheet>
  );
}
