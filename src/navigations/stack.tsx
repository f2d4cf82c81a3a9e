import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {TopBar} from '../components/TopBar';
import {PointsScreen} from '../screens/card/points.screen';
import {CouponDetailScreen} from '../screens/coupons/couponDetail.screen';
import {FlyersScreen} from '../screens/flyers/flyers.screen';
import {FlyerViewerScreen} from '../screens/flyers/flyerViewer.screen';
import {ScratchScreen} from '../screens/miles/scratch.screen';
import {NewsScreen} from '../screens/news/news.screen';
import {NewsDetailScreen} from '../screens/news/newsDetail.screen';
import {EditProfileScreen} from '../screens/profile/editProfile.screen';
import {RegisterScreen} from '../screens/profile/register.screen';
import {PreferencesScreen} from '../screens/settings/preferences.screen';
import {SignInScreen} from '../screens/signIn/signIn.screen';
import {MyStoresScreen} from '../screens/stores/myStores.screen';
import {StoreDetailScreen} from '../screens/stores/storeDetail.screen';
import {membersOnly} from './MembersOnly';
import type {StackRoutes} from './routes';
import {MainTabs} from './tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

// From iOS 26 a swipe anywhere goes back, which would take over these screens' own drags.
const OWN_GESTURES = {fullScreenGestureEnabled: false};

function header({options, navigation}: NativeStackHeaderProps): ReactNode {
  return (
    <TopBar
      title={options.title ?? ''}
      button="back"
      onPress={navigation.goBack}
    />
  );
}

export function MainStack(): ReactNode {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  return (
    <Stack.Navigator
      screenOptions={({route: {name}}) =>
        name === 'Tabs'
          ? {headerShown: false}
          : {
              header,
              title: t(`screens.${name}`),
              contentStyle: {paddingBottom: bottom},
            }
      }>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="News" component={NewsScreen} />
      <Stack.Screen name="NewsDetail" component={NewsDetailScreen} />
      <Stack.Screen name="Flyers" component={FlyersScreen} />
      <Stack.Screen
        name="FlyerViewer"
        component={FlyerViewerScreen}
        options={({route}) => ({...OWN_GESTURES, title: route.params.title})}
      />
      <Stack.Screen name="StoreDetail" component={StoreDetailScreen} />
      <Stack.Screen name="Preferences" component={PreferencesScreen} />
      <Stack.Group screenLayout={membersOnly}>
        <Stack.Screen name="Points" component={PointsScreen} />
        <Stack.Screen name="CouponDetail" component={CouponDetailScreen} />
        <Stack.Screen
          name="MyStores"
          component={MyStoresScreen}
          options={OWN_GESTURES}
        />
        <Stack.Screen
          name="Scratch"
          component={ScratchScreen}
          options={OWN_GESTURES}
        />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
