import { Component, type ReactNode } from 'react';

import { commonStrings } from '../../utils/strings/common';
import NoticeScreen from './NoticeScreen';
import PillButton from '../controls/PillButton';

interface Props {
  /** Leaves the page that failed, so that it is not shown again at once. */
  onGoHome?: () => void;
  children: ReactNode;
}

interface State {
  failed: boolean;
}

export default class ErrorBoundary extends Component<Props, State> {
  override state: State = { failed: false };

  static getDerivedStateFromError(): State {
    return { failed: true };
  }

  private goHome = (): void => {
    this.props.onGoHome?.();
    this.setState({ failed: false });
  };

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <NoticeScreen
        icon="alert-circle-outline"
        title={commonStrings.crashed}
        hint={commonStrings.crashedHint}
      >
        <PillButton icon="home" label={commonStrings.goHome} onPress={this.goHome} />
      </NoticeScreen>
    );
  }
}
