import {Component} from 'react';
import ScrollArea from 'common/List/ScrollArea';
import Screen from 'common/Screen/Screen';
import ReadErrorView from 'common/StateView/ReadErrorView';
import strings from 'localization/en';

/** Shows a recovery screen after a render error. Retry remounts `children`. */
export default class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ScrollArea>
          <ReadErrorView
            {...strings.crash}
            onRetry={() => this.setState({hasError: false})}
          />
        </ScrollArea>
      </Screen>
    );
  }
}
