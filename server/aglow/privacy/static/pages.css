/* The values of the app's src/config/theme.ts. */
:root {
  color-scheme: dark;
  --background: #131313;
  --card: rgba(255, 255, 255, 0.06);
  --card-border: rgba(255, 255, 255, 0.08);
  --control: rgba(255, 255, 255, 0.1);
  --outline: rgba(255, 255, 255, 0.42);
  --text: #ffffff;
  --text-secondary: rgba(255, 255, 255, 0.68);
  --accent-text: #ff8fb5;
  --accent-gradient: linear-gradient(90deg, #ff6b9d, #ff6b35);
  --error: #ff7a7a;
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 500;
  font-display: swap;
  src: url('PlusJakartaSans-Medium.ttf');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 800;
  font-display: swap;
  src: url('PlusJakartaSans-ExtraBold.ttf');
}

* {
  box-sizing: border-box;
}

html {
  background: var(--background) no-repeat
    radial-gradient(480px 360px at 100% 0, rgba(255, 107, 157, 0.16), transparent);
}

body {
  max-width: 680px;
  margin: 0 auto;
  padding: 20px;
  color: var(--text-secondary);
  font: 500 1rem/1.6 'Plus Jakarta Sans', sans-serif;
  overflow-wrap: anywhere;
}

header,
nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.wordmark {
  background: var(--accent-gradient) text;
  color: transparent;
  font-size: 1.5rem;
  font-weight: 800;
}

a {
  color: var(--accent-text);
}

nav a {
  padding: 12px 16px;
  border-radius: 999px;
  background: var(--control);
  color: var(--text);
  font-size: 0.8125rem;
  text-decoration: none;
}

nav a[aria-current='page'] {
  background: var(--text);
  color: var(--background);
}

h1,
h2,
dt,
label,
strong {
  color: var(--text);
  font-weight: 800;
}

h1 {
  margin: 36px 0 20px;
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.6px;
}

h2 {
  margin: 32px 0 8px;
  font-size: 1.125rem;
}

ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}

li::marker {
  color: var(--accent-text);
}

dl,
.lead {
  padding: 4px 16px;
  border: 1px solid var(--card-border);
  border-radius: 16px;
  background: var(--card);
}

.lead {
  border-radius: 20px;
  background: linear-gradient(135deg, rgba(255, 107, 157, 0.2), rgba(255, 107, 53, 0.07));
}

.lead h2,
dt {
  margin-top: 16px;
}

dd {
  margin: 2px 0 16px;
}

form {
  display: grid;
  gap: 8px;
  margin-top: 24px;
}

input,
button {
  min-height: 56px;
  padding: 0 20px;
  font: inherit;
}

input {
  width: 100%;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--card);
  color: var(--text);
}

button {
  margin-top: 12px;
  border: 0;
  border-radius: 999px;
  background: var(--accent-gradient);
  color: var(--background);
  font-weight: 800;
  cursor: pointer;
}

[role='alert'] {
  margin: 0;
  color: var(--error);
}

footer {
  margin-top: 40px;
  padding-top: 20px;
  border-top: 1px solid var(--card-border);
  font-size: 0.8125rem;
}
