.chat {
  display: flex;
  flex: 0 1 520px;
  flex-direction: column;
  height: calc(100dvh - 48px);
  overflow: hidden;
  border-radius: 32px;
  background: var(--card);
}

.chat > header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px 24px;
  background: var(--brand);
  color: var(--on-brand);
  font-size: 13px;
  line-height: 18px;
}

.mark {
  width: 44px;
  border-radius: 22px 22px 6px;
  background: var(--on-brand);
  color: var(--brand);
  font-size: 24px;
  font-weight: 700;
  line-height: 44px;
  text-align: center;
}

#thread,
#examples {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  padding: 24px 16px;
  overflow-y: auto;
}

#thread:empty,
#thread:not(:empty) + #examples {
  display: none;
}

#examples {
  align-items: center;
  justify-content: center;
  text-align: center;
}

#examples h2 {
  font-size: 30px;
  font-weight: 700;
  letter-spacing: -0.03em;
}

#examples p {
  margin-bottom: 12px;
  color: var(--ink-muted);
}

.line {
  display: flex;
  align-items: center;
}

.bubble {
  width: fit-content;
  max-width: 100%;
  padding: 10px 16px;
  border-radius: 20px 20px 20px 6px;
  background: var(--well);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.bubble small {
  display: block;
  color: var(--ink-muted);
}

.user {
  align-self: end;
  max-width: 85%;
}

.user .bubble {
  border-radius: 20px 20px 6px;
}

.user .bubble,
.main {
  background: var(--brand);
  color: var(--on-brand);
}

q,
#quote {
  overflow: hidden;
  font-size: 13px;
  font-weight: 400;
  text-overflow: ellipsis;
  white-space: nowrap;
}

q {
  display: block;
  margin: 0 -6px 6px;
  padding: 2px 10px;
  border-radius: 12px;
  background: var(--brand-well);
}

#quote {
  margin: 0 16px;
  text-align: start;
}

#quote::before {
  content: '× Respondendo: ';
  font-weight: 600;
}

article footer {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 8px;
}

.choice,
#examples button {
  background: var(--brand-tint);
  color: var(--brand-text);
}

.quote {
  background: none;
  color: var(--ink-muted);
  font-size: 18px;
}

#problem {
  padding: 0 24px;
  color: var(--danger);
  font-size: 13px;
}

#composer {
  display: flex;
  gap: 8px;
  padding: 8px 16px 16px;
}

#text {
  flex: 1;
}
