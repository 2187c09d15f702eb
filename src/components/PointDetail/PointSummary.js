import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import CardRow, {getRowEdges} from 'common/Card/CardRow';
import IconText from 'common/IconText/IconText';
import ImportanceDots from 'common/Importance/ImportanceDots';
import Details from 'common/ListRow/Details';
import Touchable from 'common/Touchable/Touchable';
import useScreenNavigation from 'hooks/useScreenNavigation';
import strings from 'localization/en';
import {ROUTE_MAP_TAB, ROUTE_QUESTION} from 'navigation/routes';
import useStyles from './styles';

// Longer text is set smaller, so that it does not fill the screen.
const MAX_TITLE_LENGTH = 120;

/** The point's own fields, under a link to its question. */
const PointSummary = ({question, point}) => {
  const styles = useStyles();
  const {returnToScreen} = useScreenNavigation();
  const isTitleRepeated =
    point.id === question.rootPointId && point.text === question.title;
  const fields = [
    {label: strings.point.source, text: point.sourceCaption},
    {label: strings.point.notes, text: point.notes},
  ].filter(field => field.text !== '');

  return (
    <View>
      <Touchable
        role="link"
        label={strings.point.openQuestion(question.title)}
        style={styles.questionLink}
        onPress={() =>
          returnToScreen(ROUTE_QUESTION, {
            questionId: question.id,
            screen: ROUTE_MAP_TAB,
          })
        }>
        <IconText
          icon="file-tree"
          variant="label"
          color="accent"
          numberOfLines={1}
          text={isTitleRepeated ? strings.point.wholeMap : question.title}
        />
      </Touchable>
      <AppText
        role="heading"
        selectable
        variant={point.text.length > MAX_TITLE_LENGTH ? 'bodyMedium' : 'title'}>
        {point.text}
      </AppText>
      <Details style={styles.importance}>
        <ImportanceDots importance={point.importance} color="accent" />
        <AppText variant="caption" color="textMuted">
          {strings.importance.value(point.importance)}
        </AppText>
      </Details>
      {fields.length > 0 && (
        <View style={styles.block}>
          {fields.map(({label, text}, index) => (
            <CardRow
              key={label}
              {...getRowEdges(index, fields.length)}
              style={styles.field}>
              <AppText variant="caption" color="textMuted">
                {label}
              </AppText>
              <AppText selectable>{text}</AppText>
            </CardRow>
          ))}
        </View>
      )}
    </View>
  );
};

export default PointSummary;
