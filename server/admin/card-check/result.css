.result {
  flex-shrink: 0;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
.verdict {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: clamp(14px, 6vh - 20px, 32px) 16px;
  color: var(--surface);
  text-align: center;
}
.verdict span,
.person span,
.person img {
  display: grid;
  flex-shrink: 0;
  place-items: center;
  width: 72px;
  height: 72px;
  border-radius: 50%;
  background: var(--surface);
}
.verdict h2 {
  font-size: clamp(1.5rem, 8vw, 2rem);
  line-height: 1.2;
  font-weight: 800;
}
.person {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 16px;
  border-bottom: 1px solid var(--border);
}
.person span {
  background: var(--primaryTint);
  color: var(--primary);
}
.person img {
  width: 104px;
  height: 104px;
  object-fit: cover;
}
.person strong {
  font-size: 1.375rem;
  line-height: 1.25;
  font-weight: 800;
}
dl {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px 16px;
  padding: 16px;
}
dt {
  color: var(--textMuted);
  font-size: 0.8125rem;
}
dd {
  font-size: 1.0625rem;
  font-weight: 600;
}
