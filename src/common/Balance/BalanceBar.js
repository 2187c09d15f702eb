import {useEffect, useRef, useState} from 'react';
import {Animated, View} from 'react-native';
import {LinkKind} from 'domain/records';
import {useAnimationDuration} from 'hooks/useAccessibilitySettings';
import useStyles, {SEGMENT_GAP} from './styles';

const MAX_SEGMENT_COUNT = 12;

const listSegments = ({forTotal, againstTotal, contributors}) =>
  contributors && contributors.length <= MAX_SEGMENT_COUNT
    ? Object.values(LinkKind).flatMap(kind =>
        contributors.filter(contributor => contributor.kind === kind),
      )
    : [
        {pointId: 'for', kind: LinkKind.SUPPORT, importance: forTotal},
        {
          pointId: 'against',
          kind: LinkKind.OBJECTION,
          importance: againstTotal,
        },
      ];

const Segment = ({weight, style}) => {
  const duration = useAnimationDuration();
  const [animatedWeight] = useState(() => new Animated.Value(weight));
  const targetWeightRef = useRef(weight);

  useEffect(() => {
    if (targetWeightRef.current !== weight) {
      targetWeightRef.current = weight;
      // The native driver cannot animate layout properties.
      Animated.timing(animatedWeight, {
        toValue: weight,
        duration,
        useNativeDriver: false,
      }).start();
    }
  }, [animatedWeight, weight, duration]);

  const marginHorizontal = weight > 0 ? SEGMENT_GAP / 2 : 0;
  return (
    <Animated.View
      style={[style, {flexGrow: animatedWeight, marginHorizontal}]}
    />
  );
};

/** `balance` without `contributors` is drawn as two segments. */
const BalanceBar = ({balance, isThin = false, style}) => {
  const styles = useStyles();
  const isEmpty = balance.forTotal + balance.againstTotal === 0;
  return (
    <View style={[isThin ? styles.thinBar : styles.bar, style]}>
      <View style={[styles.track, isEmpty && styles.emptyTrack]}>
        <View style={styles.segments}>
          {listSegments(balance).map(({pointId, kind, importance}) => (
            <Segment key={pointId} weight={importance} style={styles[kind]} />
          ))}
        </View>
      </View>
      {!isEmpty && <View style={styles.midpoint} />}
    </View>
  );
};

export default BalanceBar;
