import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { TabBar } from "@/navigation/TabBar";
import { SignInScreen } from "@/screens/auth/SignInScreen";
import { AddStoreScreen } from "@/screens/map/AddStoreScreen";
import { ChooseAreaScreen } from "@/screens/map/ChooseAreaScreen";
import { MapScreen } from "@/screens/map/MapScreen";
import { StorePinScreen } from "@/screens/map/StorePinScreen";
import { MergeScreen } from "@/screens/moderation/MergeScreen";
import { ModerationScreen } from "@/screens/moderation/ModerationScreen";
import { MyProductsScreen } from "@/screens/myProducts/MyProductsScreen";
import { PriceReportScreen } from "@/screens/product/PriceReportScreen";
import { ProductDetailScreen } from "@/screens/product/ProductDetailScreen";
import { ProductFormScreen } from "@/screens/product/ProductFormScreen";
import { CreditsScreen } from "@/screens/profile/CreditsScreen";
import { DevicesScreen } from "@/screens/profile/DevicesScreen";
import { MyPricesScreen } from "@/screens/profile/MyPricesScreen";
import { PrivacyScreen } from "@/screens/profile/PrivacyScreen";
import { ProfileScreen } from "@/screens/profile/ProfileScreen";
import { ScanScreen } from "@/screens/scan/ScanScreen";
import { SearchScreen } from "@/screens/search/SearchScreen";
import { ListSearchScreen } from "@/screens/shoppingList/ListSearchScreen";
import { ShoppingListScreen } from "@/screens/shoppingList/ShoppingListScreen";

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

// iOS 26 goes back on a swipe anywhere, which would take the drags of the chart and the maps.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Scan" component={ScanScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="MyProducts" component={MyProductsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
      <Stack.Screen name="ProductForm" component={ProductFormScreen} />
      <Stack.Screen name="PriceReport" component={PriceReportScreen} />
      <Stack.Screen name="AddStore" component={AddStoreScreen} />
      <Stack.Screen name="StorePin" component={StorePinScreen} />
      <Stack.Screen name="ChooseArea" component={ChooseAreaScreen} />
      <Stack.Screen name="ShoppingList" component={ShoppingListScreen} />
      <Stack.Screen name="ListSearch" component={ListSearchScreen} />
      <Stack.Screen name="MyPrices" component={MyPricesScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Moderation" component={ModerationScreen} />
      <Stack.Screen name="Merge" component={MergeScreen} />
      {/* Not a native modal, which would cover the snackbar and the dialogs. */}
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={{ animation: "slide_from_bottom" }}
      />
    </Stack.Navigator>
  );
}
