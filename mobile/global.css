@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';

@layer theme {
  :root {
    @variant light {
      --background: #f0fdf4;
      --foreground: #052e16;
      --surface: #ffffff;
      --surface-secondary: #f8fffa;
      --surface-tertiary: #dcfce7;
      --overlay: #ffffff;
      --backdrop: #00000066;
      /* Muted and danger are dark enough for 4.5:1 on the tinted surfaces too. */
      --muted: #626977;
      --default: #dcfce7;
      --default-foreground: #166534;
      --accent: #166534;
      --accent-foreground: #ffffff;
      --border: #bbf7d0;
      --separator: #bbf7d0;
      --warning: #f59e0b;
      --danger: #d32020;
      --danger-foreground: #ffffff;
      --field-background: #ffffff;
      --field-foreground: #052e16;
      --field-placeholder: #626977;
      --field-border: #86d9a4;
      --color-tint: #dcfce7;
      --color-danger-tint: #fef2f2;
      --color-warning-tint: #fef3c7;
      --color-warning-text: #92400e;
    }

    @variant dark {
      --background: #030712;
      --foreground: #ffffff;
      --surface: #0b0f14;
      --surface-secondary: #111827;
      --surface-tertiary: #1f2937;
      --overlay: #111827;
      --backdrop: #000000a6;
      --muted: #9ca3af;
      --default: #1f2937;
      --default-foreground: #ffffff;
      --accent: #22c55e;
      --accent-foreground: #03130a;
      --border: #1f2937;
      --separator: #1f2937;
      --warning: #f59e0b;
      --danger: #ef4444;
      --danger-foreground: #03130a;
      --field-background: #111827;
      --field-foreground: #ffffff;
      --field-placeholder: #9ca3af;
      --field-border: #374151;
      --color-tint: #1f2937;
      --color-danger-tint: #220b0e;
      --color-warning-tint: #2b1d05;
      --color-warning-text: #f59e0b;
    }
  }
}

@theme {
  --font-normal: 'Montserrat_400Regular';
  --font-medium: 'Montserrat_500Medium';
  --font-semibold: 'Montserrat_600SemiBold';
  --font-bold: 'Montserrat_700Bold';

  --radius-row: 18px;
  --radius-card: 22px;
  --radius-sheet: 28px;
  --spacing-gutter: 18px;
  --shadow-floating: 0 6px 12px rgb(0 0 0 / 0.12);
  --field-border-width: 1px;
}

@theme inline static {
  /* Reanimated cannot interpolate the color-mix() values that heroui-native defines here. */
  --color-default-hover: var(--surface-tertiary);
  --color-accent-hover: var(--accent);
  --color-danger-hover: var(--danger);
}
