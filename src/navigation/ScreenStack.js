import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import LockGate from '../views/security/LockGate';
import {useTheme} from '../views/theme/themeContext';

const Stack = createStackNavigator();

/** A stack of `screens`. `children` mount once navigation is ready, so they can navigate at once. */
const ScreenStack = ({screens, children}) => {
  const {colors, isDark} = useTheme();
  const animation = useReducedMotion() ? 'none' : undefined;
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: {...DefaultTheme.colors, background: colors.background},
      }}
      onReady={() => setIsReady(true)}>
      <LockGate>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            cardStyle: styles.card,
            animation,
          }}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        {isReady && children}
      </LockGate>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({
  card: {flex: 1},
});

export default ScreenStack;
