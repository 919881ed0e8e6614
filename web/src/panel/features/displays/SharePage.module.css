.qrCode {
  width: 260px;
  height: 260px;
  padding: 22px;
  border-radius: var(--radius-field);
  background: var(--color-white);
}

.details {
  flex: 1 1 280px;
  overflow-wrap: anywhere;
}

.followerCount {
  color: var(--color-primary);
  font-weight: 700;
}
