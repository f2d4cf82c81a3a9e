import {useState, type ReactElement} from 'react';
import {Admin, CustomRoutes, Resource} from 'react-admin';
import {Route} from 'react-router-dom';
import {ConsoleLayout} from './layout/ConsoleLayout';
import {darkTheme, lightTheme} from './layout/theme';
import {i18nProvider} from './locales';
import {CouponForm} from './screens/coupons/couponForm.screen';
import {CouponList} from './screens/coupons/couponList.screen';
import {FlyerCoverage} from './screens/flyers/flyerCoverage.screen';
import {FlyerForm} from './screens/flyers/flyerForm.screen';
import {FlyerList} from './screens/flyers/flyerList.screen';
import {NewsForm} from './screens/news/newsForm.screen';
import {NewsList} from './screens/news/newsList.screen';
import {PushForm} from './screens/pushes/pushForm.screen';
import {PushList} from './screens/pushes/pushList.screen';
import {PushProgress} from './screens/pushes/pushProgress.screen';
import {SignIn} from './screens/signIn/signIn.screen';
import {StoreImport} from './screens/storeImport/storeImport.screen';
import {StoreForm} from './screens/stores/storeForm.screen';
import {StoreList} from './screens/stores/storeList.screen';
import {makeAuthProvider} from './server/authProvider';
import {CallContext, makeCall} from './server/calls';
import type {Connection} from './server/connection';
import {makeDataProvider} from './server/dataProvider';
import {makeQueryClient} from './server/queries';

export function Console({connection}: {connection: Connection}): ReactElement {
  const [call] = useState(() => makeCall(connection.functions));
  const [queryClient] = useState(makeQueryClient);
  const [authProvider] = useState(() =>
    makeAuthProvider(connection.auth, call),
  );
  const [dataProvider] = useState(() => makeDataProvider(call, queryClient));

  return (
    <CallContext value={call}>
      <Admin
        authProvider={authProvider}
        dataProvider={dataProvider}
        i18nProvider={i18nProvider}
        queryClient={queryClient}
        layout={ConsoleLayout}
        loginPage={SignIn}
        theme={lightTheme}
        darkTheme={darkTheme}
        requireAuth
        disableTelemetry>
        <Resource
          name="flyers"
          list={FlyerList}
          create={FlyerForm}
          edit={FlyerForm}
        />
        <Resource
          name="coupons"
          list={CouponList}
          create={CouponForm}
          edit={CouponForm}
        />
        <Resource
          name="news"
          list={NewsList}
          create={NewsForm}
          edit={NewsForm}
        />
        <Resource
          name="stores"
          list={StoreList}
          create={StoreForm}
          edit={StoreForm}
        />
        <Resource
          name="pushes"
          list={PushList}
          create={PushForm}
          show={PushProgress}
        />
        <CustomRoutes>
          <Route path="/coverage" element={<FlyerCoverage />} />
          <Route path="/import" element={<StoreImport />} />
        </CustomRoutes>
      </Admin>
    </CallContext>
  );
}
