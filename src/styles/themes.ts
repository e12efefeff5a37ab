/** A background with the one text colour that goes on it. */
interface Tone {
  color: string;
  backgroundColor: string;
}

export interface Theme {
  isDark: boolean;
  page: string;
  card: string;
  text: string;
  quiet: string;
  border: string;
  accent: string;
  danger: string;
  tones: Record<'turquoise' | 'live' | 'warning' | 'neutral' | 'error', Tone>;
}

const turquoise = { color: '#111827', backgroundColor: '#40E0D0' };

export const lightTheme: Theme = {
  isDark: false,
  page: '#FFFFFF',
  card: '#F8F9FA',
  text: '#111827',
  quiet: '#666666',
  border: '#D3D3D3',
  accent: '#007878',
  danger: '#DC143C',
  tones: {
    turquoise,
    live: { color: '#006666', backgroundColor: '#D9F9F6' },
    warning: { color: '#92400E', backgroundColor: '#FEF3C7' },
    neutral: { color: '#374151', backgroundColor: '#E5E7EB' },
    error: { color: '#B01030', backgroundColor: '#FDE7EB' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  page: '#101214',
  card: '#1A1F23',
  text: '#F9FAFB',
  quiet: '#C7CBD1',
  border: '#2B3137',
  accent: '#40E0D0',
  danger: '#EF4869',
  tones: {
    turquoise,
    live: { color: '#40E0D0', backgroundColor: '#1A3B3A' },
    warning: { color: '#FCD34D', backgroundColor: '#3D2E0A' },
    neutral: { color: '#E5E7EB', backgroundColor: '#2B3137' },
    error: { color: '#FF9AA8', backgroundColor: '#43161F' },
  },
};
