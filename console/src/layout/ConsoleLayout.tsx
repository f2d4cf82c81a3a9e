import FlyerIcon from '@mui/icons-material/AutoStoriesOutlined';
import CouponIcon from '@mui/icons-material/ConfirmationNumberOutlined';
import CoverageIcon from '@mui/icons-material/FactCheckOutlined';
import NewsIcon from '@mui/icons-material/FeedOutlined';
import PushIcon from '@mui/icons-material/NotificationsOutlined';
import StoreIcon from '@mui/icons-material/StorefrontOutlined';
import ImportIcon from '@mui/icons-material/UploadFileOutlined';
import {Alert} from '@mui/material';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {
  AppBar,
  Layout,
  LoadingIndicator,
  Menu,
  ToggleThemeButton,
  useIsOffline,
  useTranslate,
} from 'react-admin';
import {useLocation} from 'react-router-dom';
import {LanguageButton} from './LanguageButton';
import {Wordmark} from './Wordmark';

function Header(): ReactElement {
  return (
    <AppBar
      alwaysOn
      toolbar={
        <>
          <LanguageButton />
          <ToggleThemeButton />
          <LoadingIndicator />
        </>
      }>
      <Wordmark />
    </AppBar>
  );
}

function SideMenu(): ReactElement {
  return (
    <Menu>
      <Menu.Item
        to="/flyers"
        primaryText="resources.flyers.name"
        leftIcon={<FlyerIcon />}
      />
      <Menu.Item
        to="/coverage"
        primaryText="coverage.title"
        leftIcon={<CoverageIcon />}
      />
      <Menu.Item
        to="/coupons"
        primaryText="resources.coupons.name"
        leftIcon={<CouponIcon />}
      />
      <Menu.Item
        to="/news"
        primaryText="resources.news.name"
        leftIcon={<NewsIcon />}
      />
      <Menu.Item
        to="/pushes"
        primaryText="resources.pushes.name"
        leftIcon={<PushIcon />}
      />
      <Menu.Item
        to="/stores"
        primaryText="resources.stores.name"
        leftIcon={<StoreIcon />}
      />
      <Menu.Item
        to="/import"
        primaryText="storeImport.title"
        leftIcon={<ImportIcon />}
      />
    </Menu>
  );
}

export function ConsoleLayout({children}: {children: ReactNode}): ReactElement {
  const t = useTranslate();
  const isOffline = useIsOffline();
  const {pathname} = useLocation();

  useEffect(() => {
    window.scrollTo(0, 0);
  }, [pathname]);

  return (
    <Layout
      appBar={Header}
      menu={SideMenu}
      appBarAlwaysOn
      sx={{minWidth: 0, '& .RaLayout-content': {minWidth: 0, p: 3, pl: 2}}}>
      {isOffline && (
        <Alert severity="warning" sx={{mb: 2}}>
          {t('app.offline')}
        </Alert>
      )}
      {children}
    </Layout>
  );
}
