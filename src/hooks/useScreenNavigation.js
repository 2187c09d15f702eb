import {useMemo} from 'react';
import {Keyboard} from 'react-native';
import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';

const hasParams = (route, params) =>
  Object.keys(params).every(name => route.params?.[name] === params[name]);

const createRemoveAction = params => state => {
  const routes = state.routes.filter(route => !hasParams(route, params));
  return CommonActions.reset({...state, routes, index: routes.length - 1});
};

/**
 * Stack operations that only the focused screen can perform. The first tap
 * moves the focus, so the second tap of a double tap does nothing.
 */
const useScreenNavigation = () => {
  const navigation = useNavigation();

  return useMemo(() => {
    const dispatch = action => {
      if (navigation.isFocused()) {
        Keyboard.dismiss();
        navigation.dispatch(action);
      }
    };
    return {
      openScreen: (name, params) => dispatch(StackActions.push(name, params)),
      replaceScreen: (name, params) =>
        dispatch(StackActions.replace(name, params)),
      /** Goes back to `name` if it is in the stack, and opens it otherwise. */
      returnToScreen: (name, params) =>
        dispatch(CommonActions.navigate(name, params, {pop: true})),
      closeScreen: () => dispatch(StackActions.pop()),
      /** Removes every route that has `params`, such as a deleted `pointId`. */
      removeScreens: params => navigation.dispatch(createRemoveAction(params)),
    };
  }, [navigation]);
};

export default useScreenNavigation;
