import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Card} from '@components/cards/Card';
import {Row} from '@components/layout/Stack';
import {useStyles} from '@providers/ThemeProvider';
import {ChemicalHeading} from './ChemicalHeading';
import {DataSheetStatus} from './DataSheetStatus';
import {Pictogram} from './Pictogram';
import {CHEMICAL_ROUTES} from './routes';

export function ChemicalCard({chemical}) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const {id, product, supplier, pictograms, sdsKey} = chemical;
  return (
    <Card
      style={styles.card}
      onPress={() =>
        navigation.navigate(CHEMICAL_ROUTES.detail, {chemicalId: id})
      }>
      <ChemicalHeading
        chemical={chemical}
        title={product}
        subtitle={supplier}
      />
      <Row wraps gap="xs" style={styles.details}>
        {pictograms.length > 0 && (
          <Row wraps gap="none" style={styles.pictograms}>
            {pictograms.map(code => (
              <Pictogram key={code} code={code} size={44} />
            ))}
          </Row>
        )}
        <DataSheetStatus sdsKey={sdsKey} />
      </Row>
    </Card>
  );
}

const createStyles = ({spacing}) =>
  StyleSheet.create({
    card: {gap: spacing.sm},
    details: {justifyContent: 'space-between'},
    pictograms: {flexShrink: 1},
  });
