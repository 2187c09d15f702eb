import {useMemo} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useContentColumnStyle from 'hooks/useContentColumnStyle';
import {spacing} from 'theme/metrics';

const FLOATING_BUTTON_CLEARANCE = 96;

/** The props shared by every scroll view and list that fills a screen. */
const useScrollProps = ({hasFloatingButton = false, contentStyle} = {}) => {
  const columnStyle = useContentColumnStyle();
  const {bottom} = useSafeAreaInsets();
  return useMemo(
    () => ({
      keyboardShouldPersistTaps: 'handled',
      contentContainerStyle: [
        columnStyle,
        {
          flexGrow: 1,
          paddingBottom:
            bottom +
            (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.lg),
        },
        contentStyle,
      ],
    }),
    [columnStyle, bottom, hasFloatingButton, contentStyle],
  );
};

export default useScrollProps;
