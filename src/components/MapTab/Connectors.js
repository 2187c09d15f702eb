import {View} from 'react-native';
import {MAX_INDENT_LEVEL} from 'domain/mapRows';
import useStyles from './styles';

/** The tree lines at the left of one row. */
const Connectors = ({level, continuingLevels, indentWidth}) => {
  const styles = useStyles();
  const getLeft = lineLevel => (lineLevel - 0.5) * indentWidth;
  return (
    <>
      {continuingLevels.map(lineLevel => (
        <View
          key={lineLevel}
          style={[styles.line, {left: getLeft(lineLevel)}]}
        />
      ))}
      {level > 0 && level <= MAX_INDENT_LEVEL && (
        <View
          style={[styles.elbow, {left: getLeft(level), width: indentWidth / 2}]}
        />
      )}
    </>
  );
};

export default Connectors;
