.doorway {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 32px 16px;
  background: var(--cs-gradient);
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  color: white;
  font-size: 28px;
  font-weight: 700;
}

.sheet {
  display: grid;
  gap: 16px;
  width: min(100%, 480px);
  padding: 32px;
  border-radius: var(--mantine-radius-xl);
  background: var(--cs-card);
  overflow-wrap: anywhere;
}
