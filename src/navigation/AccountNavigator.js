import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useRef } from 'react';
import { AccountScreen } from '../screens/account/AccountScreen.js';
import { ConfirmJoinScreen } from '../screens/account/ConfirmJoinScreen.js';
import { FamilyScreen } from '../screens/account/FamilyScreen.js';
import { InvitationScreen } from '../screens/account/InvitationScreen.js';
import { JoinFamilyScreen } from '../screens/account/JoinFamilyScreen.js';
import { RestoreScreen } from '../screens/account/RestoreScreen.js';
import { SignInCodeScreen } from '../screens/account/SignInCodeScreen.js';
import { SignInScreen } from '../screens/account/SignInScreen.js';
import { DeleteDataScreen } from '../screens/settings/DeleteDataScreen.js';
import { useAppStore } from '../hooks/useAppStore.js';
import { useStackOptions } from './useStackOptions.js';

const Stack = createStackNavigator();

function useCloseOnSignOut(navigation) {
  // An expired session is not a sign-out: it opens SignIn in this flow.
  const isSignedOut = useAppStore(
    'accountStore',
    (state) => !state.isSignedIn && !state.expiredEmail,
  );
  const wasSignedOutRef = useRef(isSignedOut);

  useEffect(() => {
    if (isSignedOut && !wasSignedOutRef.current) navigation.goBack();
    wasSignedOutRef.current = isSignedOut;
  }, [isSignedOut, navigation]);
}

export function AccountNavigator({ navigation }) {
  useCloseOnSignOut(navigation);

  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
      <Stack.Screen name="AccountDetails" component={AccountScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteDataScreen} />
      <Stack.Screen name="Family" component={FamilyScreen} />
      <Stack.Screen name="Invitation" component={InvitationScreen} />
      <Stack.Screen name="JoinFamily" component={JoinFamilyScreen} />
      <Stack.Screen name="ConfirmJoin" component={ConfirmJoinScreen} />
    </Stack.Navigator>
  );
}
