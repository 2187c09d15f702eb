import {memo} from 'react';
import {View} from 'react-native';
import isEqual from 'lodash-es/isEqual';
import {useSelector} from 'react-redux';
import AppText from 'common/AppText/AppText';
import IconButton from 'common/Button/IconButton';
import IconText from 'common/IconText/IconText';
import ImportanceDots from 'common/Importance/ImportanceDots';
import KindBadge from 'common/KindBadge/KindBadge';
import Details from 'common/ListRow/Details';
import Touchable from 'common/Touchable/Touchable';
import {MAX_INDENT_LEVEL} from 'domain/mapRows';
import strings from 'localization/en';
import {selectOpenTaskCount} from 'store/question/questionSelectors';
import Connectors from './Connectors';
import OpenTaskCount from './OpenTaskCount';
import useStyles from './styles';

const ACCESSIBILITY_ACTIONS = [{name: 'openMenu', label: strings.point.menu}];

const getChildrenText = ({childCount, areChildrenAbove, isCollapsed}) => {
  if (areChildrenAbove) {
    return strings.map.reasonsAbove(childCount);
  }
  return isCollapsed && childCount > 0
    ? strings.counts.reasons(childCount)
    : null;
};

const MapRow = ({row, indentWidth, onOpen, onOpenMenu, onToggleCollapsed}) => {
  const styles = useStyles();
  const {point, link, level, isCollapsed} = row;
  const openTaskCount = useSelector(state =>
    selectOpenTaskCount(state, point.id),
  );
  const isShared = row.parentCount > 1;
  const isCollapsible = row.childCount > 0 && !row.areChildrenAbove;
  const childrenText = getChildrenText(row);
  const label = strings.common.sentence(
    link ? strings.kinds.names[link.kind] : strings.kinds.unattached,
    strings.importance.value(point.importance),
    point.text,
    link && strings.map.level(level),
    isShared && strings.map.shared,
    openTaskCount > 0 && strings.counts.openTasks(openTaskCount),
    childrenText,
  );

  return (
    <View style={styles.row}>
      <Connectors
        level={level}
        continuingLevels={row.continuingLevels}
        indentWidth={indentWidth}
      />
      <Touchable
        label={label}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onOpenMenu(row)}
        style={[
          styles.card,
          {marginLeft: Math.min(level, MAX_INDENT_LEVEL) * indentWidth},
        ]}
        onPress={() => onOpen(point.id)}
        onLongPress={() => onOpenMenu(row)}>
        <KindBadge kind={link?.kind} />
        <View style={styles.content}>
          <AppText
            variant="row"
            numberOfLines={2}
            style={isCollapsible && styles.collapsibleText}>
            {point.text}
          </AppText>
          <Details>
            <ImportanceDots importance={point.importance} color={link?.kind} />
            {level > MAX_INDENT_LEVEL && (
              <AppText variant="caption" color="textMuted">
                {strings.map.level(level)}
              </AppText>
            )}
            {isShared && (
              <IconText icon="link-variant" text={strings.map.shared} />
            )}
            <OpenTaskCount count={openTaskCount} />
            {childrenText && (
              <IconText
                icon={row.areChildrenAbove ? 'arrow-up' : 'file-tree-outline'}
                text={childrenText}
              />
            )}
          </Details>
        </View>
      </Touchable>
      {isCollapsible && (
        <IconButton
          icon={isCollapsed ? 'chevron-down' : 'chevron-up'}
          size="medium"
          color="textMuted"
          label={
            isCollapsed
              ? strings.map.expand(point.text)
              : strings.map.collapse(point.text)
          }
          aria-expanded={!isCollapsed}
          style={styles.collapseButton}
          onPress={event => onToggleCollapsed(row, event?.nativeEvent.pageY)}
        />
      )}
    </View>
  );
};

// Every write rebuilds the row objects, so they are compared by value.
export default memo(MapRow, isEqual);
