import {memo} from 'react';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Chip from 'common/Chip/Chip';
import ListRow from 'common/ListRow/ListRow';
import {createSnippet} from 'domain/searchText';
import strings from 'localization/en';
import useStyles from './styles';

/** One match. The first match of a question also shows the question's title. */
const MatchRow = ({match, query, isFirst, isLast, onOpen}) => {
  const styles = useStyles();
  const snippet = createSnippet(match.fieldText, query);
  const fieldName = strings.search.fields[match.field];
  const contextText = match.field === 'text' ? null : match.pointText;
  const label = strings.common.sentence(
    strings.search.matchIn(fieldName),
    snippet.before + snippet.match + snippet.after,
    contextText,
  );

  return (
    <View>
      {isFirst && (
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={2}
          style={styles.questionTitle}>
          {match.questionTitle}
        </AppText>
      )}
      <ListRow
        isFirst={isFirst}
        isLast={isLast}
        label={label}
        onPress={() => onOpen(match)}>
        <View style={styles.context}>
          <Chip text={fieldName} />
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            style={styles.contextText}>
            {contextText}
          </AppText>
        </View>
        <AppText variant="rowRegular">
          {snippet.before}
          <AppText variant="rowStrong" color="accent" style={styles.highlight}>
            {snippet.match}
          </AppText>
          {snippet.after}
        </AppText>
      </ListRow>
    </View>
  );
};

export default memo(MatchRow);
