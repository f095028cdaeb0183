import {
  createNavigationContainerRef,
  NavigationContainer,
  type NavigationAction,
  type ParamListBase,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render, screen } from "@testing-library/react-native";
import type { ComponentType } from "react";
import { View } from "react-native";

import type { Me } from "@/api/generated/model";
import { AppProviders } from "@/AppProviders";
import { OverlayHost } from "@/components/ui/Overlay";
import { useSession } from "@/context/SessionContext";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { storeFakeSession } from "@/tests/support/fakeSession";
import { testServices } from "@/tests/support/testServices";

const Stack = createNativeStackNavigator();

interface RenderScreenOptions {
  /** The signed-in user, or null. Defaults to a verified creator. */
  user?: Me | null;
  params?: object;
}

function PreviousScreen() {
  return null;
}

/**
 * Render one screen inside the app's providers, on top of an empty previous screen. `onNavigate`
 * receives the name and params of each other route that the screen opens.
 */
export async function renderScreen(
  Screen: ComponentType<never>,
  { user = buildUser(), params }: RenderScreenOptions = {},
) {
  if (user) await storeFakeSession(user);
  const navigationRef = createNavigationContainerRef<ParamListBase>();
  const onNavigate = jest.fn();

  function recordNavigation({ payload }: NavigationAction) {
    if (payload && "name" in payload) {
      onNavigate(payload.name, "params" in payload ? payload.params : undefined);
    }
  }

  function TestNavigator() {
    // The app's navigator unmounts a screen when the account changes.
    if (useSession().user?.id !== user?.id) return null;
    return (
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: "Previous" }, { name: "Tested", params }] }}
        onUnhandledAction={recordNavigation}
      >
        <OverlayHost>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous" component={PreviousScreen} />
            <Stack.Screen name="Tested" component={Screen as ComponentType} />
          </Stack.Navigator>
        </OverlayHost>
      </NavigationContainer>
    );
  }

  await render(
    <AppProviders services={testServices}>
      <View testID="app-ready" />
      <TestNavigator />
    </AppProviders>,
  );
  await screen.findByTestId("app-ready");
  return { onNavigate, hasGoneBack: () => navigationRef.getCurrentRoute()?.name === "Previous" };
}
