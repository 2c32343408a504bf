import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';
import {IconButton} from '@components/buttons/IconButton';
import {Row, Stack} from '@components/layout/Stack';

/** Puts a call button beside a row. Screen readers cannot reach a button inside another. */
export function CallableRow({person: {name, phone}, children}) {
  const {t} = useTranslation();
  const number = phone?.replace(/[^\d+]/g, '');
  return (
    <Row gap="xs">
      <Stack isFlexible>{children}</Stack>
      {number ? (
        <View style={styles.button}>
          <IconButton
            icon="phone-outline"
            color="link"
            label={t('sites.people.call', {name})}
            onPress={() => Linking.openURL(`tel:${number}`)}
          />
        </View>
      ) : null}
    </Row>
  );
}

// The touch target extends into the padding of the card.
const styles = StyleSheet.create({button: {marginRight: -10}});
