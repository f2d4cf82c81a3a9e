import {useRoute} from '@react-navigation/native';

type Routes = ReactNavigation.RootParamList;

export function useRouteParams<Name extends keyof Routes>(): Routes[Name] {
  return useRoute().params as Routes[Name];
}
