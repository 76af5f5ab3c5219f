import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import AppFrame from './src/components/app/AppFrame';
import AppearanceProvider from './src/components/app/AppearanceProvider';
import FamilyNavigation from './src/navigation/FamilyNavigation';
import { createAppStore } from './src/redux/store';

const App = () => {
  const [store] = useState(createAppStore);
  return (
    <Provider store={store}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <AppearanceProvider>
            <AppFrame>
              <FamilyNavigation />
            </AppFrame>
          </AppearanceProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
};

export default App;
