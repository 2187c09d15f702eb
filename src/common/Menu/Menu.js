import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Icon from 'common/Icon/Icon';
import Sheet from 'common/Overlay/Sheet';
import Touchable from 'common/Touchable/Touchable';
import useStyles from './styles';

const MenuItem = ({icon, title, isDestructive, onPress}) => {
  const styles = useStyles();
  return (
    <Touchable
      role="menuitem"
      label={title}
      style={styles.item}
      onPress={onPress}>
      <Icon
        name={icon}
        size="large"
        color={isDestructive ? 'danger' : 'textMuted'}
      />
      <AppText variant="bodyMedium" color={isDestructive ? 'danger' : 'text'}>
        {title}
      </AppText>
    </Touchable>
  );
};

/**
 * `items` holds `{icon, title, isDestructive?, onSelect}` entries; falsy ones
 * are skipped. Closes with the selected `onSelect`. `renderHeader` receives
 * `onClose`, so that a control above the items can close the menu the same way.
 */
const Menu = ({title, items, renderHeader, onClose}) => {
  const styles = useStyles();
  return (
    <Sheet title={title} titleVariant="heading" onDismiss={() => onClose()}>
      {renderHeader?.(onClose)}
      <View role="menu" style={styles.items}>
        {items.filter(Boolean).map(({onSelect, ...item}) => (
          <MenuItem
            key={item.title}
            {...item}
            onPress={() => onClose(onSelect)}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default Menu;
