import {StyleSheet} from 'react-native';
import {Card} from '@components/cards/Card';
import {Row, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {useStyles} from '@providers/ThemeProvider';
import {ChemicalHeading} from './ChemicalHeading';
import {NamedPictogram} from './Pictogram';
import {useRevisionText} from './useRevisionText';

// A longer product name may be cut off in the screen's header.
const MAX_HEADER_TITLE_LENGTH = 32;

export function LabelCard({chemical}) {
  const {product, supplier, pictograms} = chemical;
  const styles = useStyles(createStyles);
  const revisionText = useRevisionText(chemical);
  return (
    <Card>
      {supplier && product.length > MAX_HEADER_TITLE_LENGTH ? (
        <AppText selectable variant="heading">
          {product}
        </AppText>
      ) : null}
      <ChemicalHeading
        chemical={chemical}
        title={supplier || product}
        subtitle={revisionText}
      />
      {pictograms.length > 0 && (
        <Row wraps gap="xs" style={styles.pictograms}>
          {pictograms.map(code => (
            <Stack key={code} accessible gap="xs" style={styles.pictogram}>
              <NamedPictogram code={code} size={78} />
            </Stack>
          ))}
        </Row>
      )}
    </Card>
  );
}

const createStyles = ({fontScale}) =>
  StyleSheet.create({
    pictograms: {alignItems: 'flex-start'},
    pictogram: {
      alignItems: 'center',
      flexBasis: 78 * fontScale,
      flexGrow: 1,
      maxWidth: 96 * fontScale,
      minWidth: 78,
    },
  });
