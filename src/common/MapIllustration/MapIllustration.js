import {View} from 'react-native';
import Icon from 'common/Icon/Icon';
import KindBadge from 'common/KindBadge/KindBadge';
import {LinkKind} from 'domain/records';
import useStyles from './styles';

const Node = ({badge, style}) => {
  const styles = useStyles();
  return (
    <View style={[styles.node, style]}>
      {badge}
      <View style={styles.lines}>
        <View style={styles.longLine} />
        <View style={styles.shortLine} />
      </View>
    </View>
  );
};

/** A question with one support and one objection: the app's mark. */
const MapIllustration = () => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <Node
        style={styles.rootNode}
        badge={
          <View style={styles.rootBadge}>
            <Icon name="help" size="small" color="accent" />
          </View>
        }
      />
      <View style={styles.stem} />
      <View style={styles.branches} />
      <View style={styles.reasons}>
        <Node badge={<KindBadge kind={LinkKind.SUPPORT} />} />
        <Node badge={<KindBadge kind={LinkKind.OBJECTION} />} />
      </View>
    </View>
  );
};

export default MapIllustration;
