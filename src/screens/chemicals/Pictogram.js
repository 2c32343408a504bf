import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {AppText} from '@components/text/AppText';
import {
  listPictogramShapes,
  PICTOGRAM_VIEW_BOX,
} from '@domain/chemicals/pictograms';

function PictogramSvg({code, size}) {
  return (
    <Svg width={size} height={size} viewBox={PICTOGRAM_VIEW_BOX}>
      <G strokeLinecap="round" strokeLinejoin="round">
        {listPictogramShapes(code).map((shape, index) => (
          <Path key={index} {...shape} />
        ))}
      </G>
    </Svg>
  );
}

/** @param {{code: string, size: number}} props `code` is one of GHS01 to GHS09. */
export function Pictogram({code, size}) {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t(`chemicals.pictogramNames.${code}`)}>
      <PictogramSvg code={code} size={size} />
    </View>
  );
}

/** A pictogram followed by its name, for a parent that centres them. */
export function NamedPictogram({code, size}) {
  const {t} = useTranslation();
  return (
    <>
      <PictogramSvg code={code} size={size} />
      <AppText variant="tab" align="center">
        {t(`chemicals.pictogramNames.${code}`)}
      </AppText>
    </>
  );
}
