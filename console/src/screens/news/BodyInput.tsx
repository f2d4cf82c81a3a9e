import {
  ClearButtons,
  DefaultEditorOptions,
  FormatButtons,
  LevelSelect,
  LinkButtons,
  ListButtons,
  QuoteButtons,
  RichTextInput,
  RichTextInputToolbar,
} from 'ra-input-rich-text';
import {useMemo, type ReactElement} from 'react';
import {useTranslate} from 'react-admin';
import {FIELD_OUTLINE} from '../../layout/theme';

/** Offers only the formats that the server keeps. Colour is left to the phone's theme. */
export default function BodyInput(): ReactElement {
  const label = useTranslate()('resources.news.fields.bodyHtml');
  const editorOptions = useMemo(
    () => ({
      ...DefaultEditorOptions,
      editorProps: {
        attributes: {
          role: 'textbox',
          'aria-multiline': 'true',
          'aria-label': label,
        },
      },
    }),
    [label],
  );
  return (
    <RichTextInput
      source="bodyHtml"
      editorOptions={editorOptions}
      toolbar={
        <RichTextInputToolbar>
          <LevelSelect />
          <FormatButtons />
          <ListButtons />
          <LinkButtons />
          <QuoteButtons />
          <ClearButtons />
        </RichTextInputToolbar>
      }
      sx={{
        '&& .RaRichTextInput-editorContent .ProseMirror': {
          minHeight: 200,
          fontWeight: 400,
          p: 2,
          borderColor: FIELD_OUTLINE,
          bgcolor: 'transparent',
        },
        '& a': {color: 'primary.main'},
        '& img': {maxWidth: '100%'},
      }}
    />
  );
}
