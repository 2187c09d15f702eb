import {useContext, useEffect, useRef, useState} from 'react';
import {TextInput, View} from 'react-native';
import {useController} from 'react-hook-form';
import AppText from 'common/AppText/AppText';
import IconText from 'common/IconText/IconText';
import {cleanText, countCodePoints, FieldError} from 'domain/schemas';
import useAnnouncement from 'hooks/useAnnouncement';
import strings from 'localization/en';
import {useTheme} from 'theme/useTheme';
import FieldLabel from './FieldLabel';
import useStyles from './styles';
import {RevealFieldContext} from './useFocusedFieldScroll';

/**
 * A growing text input for field `name` of a draft. `size` is `small`, `medium`
 * or `large`. With `onSubmitEditing` the return key submits; without it, the
 * key adds a line. Text over `lengthLimit` is kept and reported, never cut.
 */
const TextField = ({
  control,
  name,
  label,
  hint,
  requiredMessage,
  lengthLimit,
  size = 'medium',
  ...inputProps
}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {field, fieldState} = useController({control, name});
  const revealField = useContext(RevealFieldContext);
  const containerRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);

  const length = countCodePoints(cleanText(field.value));
  const errorMessage = {
    [FieldError.REQUIRED]: requiredMessage,
    [FieldError.TOO_LONG]:
      length > lengthLimit && strings.form.tooLong(length - lengthLimit),
  }[fieldState.error?.message];
  useAnnouncement(errorMessage);

  // Runs again for an error, which adds a line below the input.
  useEffect(() => {
    if (isFocused) {
      revealField?.(containerRef.current);
    }
  }, [isFocused, errorMessage, revealField]);

  const handleBlur = () => {
    setIsFocused(false);
    field.onBlur();
  };

  return (
    <View style={styles.field}>
      <FieldLabel
        label={label}
        note={
          length > 0 || isFocused
            ? strings.form.counter(length, lengthLimit)
            : null
        }
        noteColor={length > lengthLimit ? 'danger' : 'textMuted'}
      />
      <View ref={containerRef} collapsable={false} style={styles.field}>
        <TextInput
          ref={field.ref}
          aria-label={label}
          accessibilityHint={errorMessage || hint}
          value={field.value}
          multiline
          autoCapitalize="sentences"
          disableFullscreenUI
          submitBehavior={inputProps.onSubmitEditing ? 'submit' : 'newline'}
          placeholderTextColor={colors.textMuted}
          style={[
            styles.input,
            styles[size],
            isFocused && styles.focusedInput,
            errorMessage && styles.invalidInput,
          ]}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {errorMessage ? (
          <IconText
            icon="alert-circle-outline"
            color="danger"
            text={errorMessage}
          />
        ) : (
          hint && (
            <AppText variant="caption" color="textMuted">
              {hint}
            </AppText>
          )
        )}
      </View>
    </View>
  );
};

export default TextField;
