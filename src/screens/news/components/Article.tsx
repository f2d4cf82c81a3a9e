import type {ReactNode} from 'react';
import type {NewsItem} from '../../../../domain/news';
import {useLanguage} from '../../../context/languageContext';
import {usePalette} from '../../../context/paletteContext';
import {useServices} from '../../../context/servicesContext';
import {useOpenLink} from '../../../hooks/useOpenLink';
import {articleDocument} from './articleDocument';

const SAFE_LINK = /^(https?|mailto|tel|nazuna):/i;

export function Article({item}: {item: NewsItem}): ReactNode {
  const {HtmlView} = useServices().views;
  const palette = usePalette();
  const language = useLanguage();
  const openLink = useOpenLink();
  return (
    <HtmlView
      html={articleDocument(item, palette, language)}
      label={item.title}
      backgroundColor={palette.page}
      onLinkPress={url => SAFE_LINK.test(url) && openLink(url)}
    />
  );
}
