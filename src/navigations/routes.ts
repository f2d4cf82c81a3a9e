import type {
  NavigationContainerRef,
  NavigatorScreenParams,
} from '@react-navigation/native';

export type TabRoutes = {
  Home: undefined;
  Coupons: undefined;
  Card: undefined;
  Stores: undefined;
  Miles: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  SignIn: undefined;
  Register: undefined;
  Points: undefined;
  CouponDetail: {couponId: string};
  News: undefined;
  NewsDetail: {newsId: string};
  Flyers: undefined;
  FlyerViewer: {title: string; pages: string[]};
  StoreDetail: {storeId: string};
  MyStores: undefined;
  Scratch: undefined;
  Preferences: undefined;
  EditProfile: undefined;
};

export type DrawerRoutes = {
  Main: NavigatorScreenParams<StackRoutes>;
};

export type Navigator = NavigationContainerRef<DrawerRoutes>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes, DrawerRoutes {}
  }
}
