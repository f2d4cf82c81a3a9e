import {alpha} from '@mui/material';
import type {RaThemeOptions} from 'react-admin';

export const BRAND_FILL = '#4F46E5';
export const ON_BRAND = '#FFFFFF';
export const FIELD_OUTLINE = '#64748B';

const COLOURS = {
  light: {
    page: '#F8FAFC',
    card: '#FFFFFF',
    raised: '#F1F5F9',
    hairline: '#DBEAFE',
    text: '#0F172A',
    muted: '#475569',
    mutedOnRaised: '#475569',
    accent: '#4F46E5',
    success: '#047857',
    danger: '#BE123C',
    warning: '#92400E',
  },
  dark: {
    page: '#0F172A',
    card: '#1E293B',
    raised: '#334155',
    hairline: '#1E3A8A',
    text: '#F1F5F9',
    muted: '#94A3B8',
    mutedOnRaised: '#CBD5E1',
    accent: '#A5B4FC',
    success: '#34D399',
    danger: '#FB7185',
    warning: '#FBBF24',
  },
};

const CAPITALS = {
  fontSize: 12,
  fontWeight: 800,
  letterSpacing: '0.08em',
  textTransform: 'uppercase',
} as const;

export function tint(colour: string): string {
  return alpha(colour, 0.08);
}

function makeTheme(mode: 'light' | 'dark'): RaThemeOptions {
  const colours = COLOURS[mode];
  const alertColours = {
    info: colours.accent,
    success: colours.success,
    warning: colours.warning,
    error: colours.danger,
  };
  const filled = {backgroundColor: BRAND_FILL, color: ON_BRAND};
  return {
    palette: {
      mode,
      primary: {main: colours.accent},
      secondary: {main: BRAND_FILL, contrastText: ON_BRAND},
      info: {main: colours.accent},
      success: {main: colours.success},
      error: {main: colours.danger},
      warning: {main: colours.warning},
      background: {default: colours.page, paper: colours.card},
      text: {primary: colours.text, secondary: colours.muted},
      divider: colours.hairline,
    },
    shape: {borderRadius: 12},
    sidebar: {width: 232, closedWidth: 72},
    typography: {
      fontFamily:
        'system-ui, "Hiragino Sans", "Yu Gothic UI", "Noto Sans CJK JP", sans-serif',
      h1: {fontSize: 22, fontWeight: 800},
      h2: {fontSize: 17, fontWeight: 800},
      h3: {fontSize: 32, fontWeight: 900},
      h6: {fontSize: 17, fontWeight: 800},
      subtitle2: {fontSize: 15, fontWeight: 700},
      body1: {fontSize: 15, fontWeight: 500},
      button: {fontWeight: 700, textTransform: 'none'},
      overline: {...CAPITALS, lineHeight: 1.6},
    },
    components: {
      MuiCssBaseline: {
        // The padding keeps a focused field clear of the header and the save bar.
        styleOverrides: {':root': {colorScheme: mode, scrollPaddingBlock: 96}},
      },
      MuiFormHelperText: {styleOverrides: {root: {marginBottom: 4}}},
      MuiInputBase: {
        styleOverrides: {
          input: {'&::placeholder': {color: colours.muted, opacity: 1}},
        },
      },
      MuiTypography: {
        defaultProps: {variantMapping: {h3: 'p', subtitle2: 'p'}},
      },
      MuiAppBar: {styleOverrides: {root: {...filled, boxShadow: 'none'}}},
      MuiPaper: {styleOverrides: {root: {backgroundImage: 'none'}}},
      MuiCard: {
        defaultProps: {variant: 'outlined'},
        styleOverrides: {
          root: {
            borderRadius: 16,
            boxShadow: `0 1px 3px ${tint(COLOURS.light.text)}`,
          },
        },
      },
      MuiDialog: {styleOverrides: {paper: {borderRadius: 24, padding: 8}}},
      MuiButton: {
        defaultProps: {disableElevation: true},
        styleOverrides: {
          root: {
            borderRadius: 16,
            minHeight: 44,
            paddingInline: 16,
            whiteSpace: 'nowrap',
          },
          contained: {
            ...filled,
            '&:hover': {backgroundColor: alpha(BRAND_FILL, 0.9)},
          },
        },
      },
      MuiChip: {styleOverrides: {root: {borderRadius: 20, fontWeight: 700}}},
      MuiTextField: {defaultProps: {variant: 'outlined', fullWidth: true}},
      MuiAutocomplete: {defaultProps: {fullWidth: true}},
      MuiOutlinedInput: {
        styleOverrides: {notchedOutline: {borderColor: FIELD_OUTLINE}},
      },
      MuiAlert: {
        styleOverrides: {
          root: {
            alignItems: 'center',
            variants: Object.entries(alertColours).map(
              ([severity, colour]) => ({
                props: {severity, variant: 'standard'},
                style: {backgroundColor: tint(colour), color: colours.text},
              }),
            ),
          },
          action: {paddingTop: 0},
        },
      },
      MuiLinearProgress: {
        styleOverrides: {root: {height: 10, borderRadius: 5}},
      },
      MuiTableCell: {
        styleOverrides: {
          root: {borderColor: colours.hairline, '&&': {padding: '10px 16px'}},
          head: {
            ...CAPITALS,
            whiteSpace: 'nowrap',
            '&&&': {
              backgroundColor: colours.raised,
              color: colours.mutedOnRaised,
              borderRadius: 0,
            },
          },
        },
      },
      RaMenuItemLink: {
        styleOverrides: {
          root: {
            margin: '2px 8px',
            borderRadius: 12,
            fontWeight: 700,
            '&&': {minHeight: 48},
            '&.RaMenuItemLink-active': {
              backgroundColor: tint(colours.accent),
              '&, & svg': {color: colours.accent},
            },
          },
        },
      },
    },
  };
}

export const lightTheme = makeTheme('light');
export const darkTheme = makeTheme('dark');
