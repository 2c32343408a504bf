import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import * as yup from 'yup';
import {useServices} from '@providers/ServicesProvider';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {addSignature} from '@redux/media';
import {Button} from '../buttons/Button';
import {FieldFrame, useFormField} from '../forms/FieldFrame';
import {SubmitButton} from '../forms/Form';
import {FormSheet} from '../forms/FormSheet';
import {Row} from '../layout/Stack';
import {AppText} from '../text/AppText';

const SCHEMA = yup.object({
  pngBase64: yup.string().required('errors.signature_required'),
});

function SignatureControls({confirmLabel}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const {SignaturePad} = useServices().components;
  const field = useFormField('pngBase64');
  const [clearCount, setClearCount] = useState(0);
  const clearPad = () => {
    field.setValue('');
    setClearCount(clearCount + 1);
  };
  return (
    <>
      <FieldFrame field={field} hint={t('media.signHere')}>
        <View style={[styles.pad, field.error && styles.invalidPad]}>
          <SignaturePad
            key={clearCount}
            label={t('media.signature')}
            penColor={colors.ink}
            onChange={field.setValue}
          />
        </View>
      </FieldFrame>
      <Row wraps>
        <Button
          isFlexible
          variant="secondary"
          icon="eraser"
          label={t('media.clearSignature')}
          onPress={clearPad}
        />
        <SubmitButton isFlexible icon="check" label={confirmLabel} />
      </Row>
    </>
  );
}

/**
 * Collects a signature, like a `FormSheet`. The pad is in the footer, which does not scroll.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.statement What the person confirms by signing.
 * @param {string} props.confirmLabel
 * @param {(mediaKey: string) => Promise<void>} props.onSigned If it rejects, the sheet shows the error.
 * @param {() => void} props.onClosed
 */
export function SignatureSheet({
  title,
  statement,
  confirmLabel,
  onSigned,
  onClosed,
}) {
  const dispatch = useDispatch();
  return (
    <FormSheet
      discardsSilently
      title={title}
      initialValues={{pngBase64: ''}}
      schema={SCHEMA}
      onSubmit={async ({pngBase64}) =>
        onSigned(await dispatch(addSignature(pngBase64)))
      }
      onClosed={onClosed}
      footer={<SignatureControls confirmLabel={confirmLabel} />}>
      <AppText color="muted">{statement}</AppText>
    </FormSheet>
  );
}

const createStyles = ({colors, radii}) =>
  StyleSheet.create({
    pad: {
      backgroundColor: colors.paper,
      borderColor: colors.outline,
      borderRadius: radii.input,
      borderWidth: 1,
      height: 200,
      overflow: 'hidden',
    },
    invalidPad: {borderColor: colors.danger},
  });
