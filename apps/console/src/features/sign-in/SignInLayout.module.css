.layout {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 32px;
  min-height: 100dvh;
  padding: 32px 16px 8vh;
  background:
    radial-gradient(circle at 100% 0, #ffffff1a 130px, transparent 131px),
    radial-gradient(circle at 0 42%, #ffffff14 80px, transparent 81px), var(--cs-gradient);
}

.brand {
  display: grid;
  justify-items: center;
  gap: 8px;
  color: white;
  font-size: 28px;
  font-weight: 700;
}

.sheet {
  display: grid;
  gap: 16px;
  width: min(100%, 460px);
  padding: 32px;
  border-radius: var(--mantine-radius-xl);
  background: var(--cs-card);
  overflow-wrap: anywhere;
}
