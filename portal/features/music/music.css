.search-field {
  display: flex;
  align-items: center;
  padding-left: 16px;
  border-radius: var(--radius-full);
  background: var(--raised);
  color: var(--text-secondary);

  &:has(input:focus) {
    outline: 2px solid var(--primary);
    outline-offset: -2px;
  }

  input {
    flex: 1;
    width: 0;
    height: var(--touch-size);
    padding-left: 12px;
    outline: 0;
    color: var(--text);
    text-overflow: ellipsis;
    appearance: none;
  }

  ::placeholder {
    color: var(--text-secondary);
  }

  ::-webkit-search-cancel-button {
    display: none;
  }
}

.directories .row {
  padding-left: 10px;

  > .icon {
    padding: 10px;
    border-radius: var(--radius-medium);
    background: var(--primary-container);
    color: var(--on-primary-container);
  }
}

/* The buttons move to a line of their own before the name gets narrow. */
.directory-tracks {
  .pane-title {
    flex: 999 1 12rem;
  }

  .pane-actions,
  .pane-actions .button {
    flex: 1;
  }
}

.track-row {
  gap: 12px;
  white-space: nowrap;

  .row-text > * {
    overflow: hidden;
    text-overflow: ellipsis;
  }

  &[aria-current="true"] :is(.row-title, .track-marker) {
    color: var(--primary);
  }
}

.track-marker {
  display: grid;
  flex: none;
  place-items: center;
  min-width: 24px;
}
