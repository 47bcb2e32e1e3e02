main {
  padding-bottom: 100px;
}
.article {
  overflow: hidden;
}
.cover {
  display: block;
  width: calc(100% + 40px);
  margin: -20px -20px 20px;
  aspect-ratio: 1.6;
  object-fit: cover;
  background: var(--primary-tint);
}
.kicker {
  margin: 0 0 6px;
  color: var(--primary);
  font-size: 13px;
  font-weight: 600;
}
.card-title {
  margin: 0;
}
.progress {
  margin: 16px 0;
  padding: 16px;
  border-radius: 16px;
  background: var(--background);
}
.progress p {
  margin: 0;
}
.figures {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 8px;
  color: var(--primary);
  font-weight: 600;
}
.figures strong {
  color: var(--navy);
  font-size: 22px;
  line-height: 28px;
  font-weight: 800;
}
progress {
  display: block;
  width: 100%;
  height: 8px;
  margin: 10px 0;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--border);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: var(--border);
}
progress::-webkit-progress-value {
  border-radius: 4px;
  background: linear-gradient(90deg, var(--primary), var(--primary-bright));
}
progress::-moz-progress-bar {
  background: var(--primary);
}
.rich-text img {
  max-width: 100%;
  border-radius: 12px;
}
.rich-text :is(ul, ol) {
  padding-left: 22px;
}
.rich-text blockquote {
  display: flow-root;
  margin: 16px 0;
  padding: 0 16px;
  border-left: 3px solid var(--primary);
  border-radius: 0 12px 12px 0;
  background: var(--primary-tint);
  color: var(--navy);
}
.pinned {
  position: fixed;
  right: 0;
  bottom: 0;
  left: 0;
  padding: 12px 16px;
  border-top: 1px solid var(--border);
  background: var(--surface);
}
.pinned .button {
  max-width: 528px;
  margin: 0 auto;
}
