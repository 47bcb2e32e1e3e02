* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
#root {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  min-height: 100dvh;
}
a {
  color: var(--primary);
  font-weight: 600;
}
svg {
  flex-shrink: 0;
}
button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 14px;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button:active,
button:disabled {
  opacity: 0.7;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 8px 10px 16px;
  background: var(--navy);
  color: var(--surface);
}
header img {
  display: block;
  width: 44px;
  height: 44px;
  padding: 5px;
  border-radius: 12px;
  background: var(--surface);
}
header button {
  flex-shrink: 0;
}
h1 {
  flex: 1;
  font-size: 1.1875rem;
  line-height: 1.15;
  font-weight: 800;
}

.readiness {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 8px 16px;
  background: var(--primaryTint);
  color: var(--primaryDark);
  font-size: 0.8125rem;
  font-weight: 600;
}
.readiness.offline {
  background: var(--text);
  color: var(--surface);
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  max-width: 480px;
  max-height: 780px;
  margin: 0 auto;
  padding: 16px 16px 0;
}

.viewfinder {
  position: relative;
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 200px;
  overflow: hidden;
  border-radius: 20px;
  background: linear-gradient(135deg, var(--navy), var(--primary));
  color: var(--surface);
}
.viewfinder video {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.frame {
  position: absolute;
  height: min(72%, 68vw, 320px);
  aspect-ratio: 1;
  border: 3px solid var(--accent);
  border-radius: 24px;
}

.hint {
  color: var(--textMuted);
  text-align: center;
}
.notice {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--warningTint);
  color: var(--warning);
}

.actions {
  position: sticky;
  bottom: 0;
  display: grid;
  gap: 8px;
  margin-top: auto;
  padding-bottom: 16px;
  background: var(--background);
}
.actions button {
  min-height: 52px;
}
.primary {
  background: linear-gradient(90deg, var(--primary), var(--primaryDark));
  color: var(--surface);
}
.secondary {
  border: 1px solid var(--inputBorder);
  background: var(--surface);
  color: var(--primary);
}
