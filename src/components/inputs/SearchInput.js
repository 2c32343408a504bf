import {useTranslation} from 'react-i18next';
import {IconButton} from '../buttons/IconButton';
import {Input} from './Input';

const MAX_QUERY_LENGTH = 200;

export function SearchInput({value, onChangeText, placeholder, ...props}) {
  const {t} = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      icon="magnify"
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      // A placeholder cannot wrap.
      maxFontSizeMultiplier={1.3}
      maxLength={MAX_QUERY_LENGTH}
      returnKeyType="search"
      trailing={
        value ? (
          <IconButton
            icon="close-circle"
            size={20}
            color="muted"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      {...props}
    />
  );
}
