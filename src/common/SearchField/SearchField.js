import {useRef} from 'react';
import {TextInput, View} from 'react-native';
import IconButton from 'common/Button/IconButton';
import Icon from 'common/Icon/Icon';
import strings from 'localization/en';
import {useTheme} from 'theme/useTheme';
import useStyles from './styles';

const SearchField = ({
  placeholder,
  value,
  style,
  onChangeText,
  onLayout,
  ...inputProps
}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const inputRef = useRef(null);

  const clearQuery = () => {
    onChangeText('');
    inputRef.current.focus();
  };

  return (
    <View style={[styles.field, style]} onLayout={onLayout}>
      <Icon name="magnify" />
      <TextInput
        {...inputProps}
        ref={inputRef}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        value={value}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        returnKeyType="search"
        style={styles.input}
        onChangeText={onChangeText}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size="medium"
          color="textMuted"
          label={strings.common.clearSearch}
          onPress={clearQuery}
        />
      )}
    </View>
  );
};

export default SearchField;
