import NetInfo from '@react-native-community/netinfo';

// By default the library polls a third-party host to test reachability.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network = {
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
