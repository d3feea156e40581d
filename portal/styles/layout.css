.stack,
.columns,
.split-view {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--gap);
}

.card {
  overflow: hidden;
  border-radius: var(--radius-large);
  background: var(--card);
}

.group-title {
  margin: 4px 16px -4px;
  color: var(--primary);
  font-size: var(--font-label);
  font-weight: 500;
}

.pane-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 4px;
  min-height: 56px;
}

.pane-title {
  flex: 1;
  padding-left: 4px;
}

.pane-actions {
  display: flex;
  gap: 8px;
}

.paged-list {
  /* A change of page also reveals what is above the list. */
  scroll-margin-top: 100vh;
}

.pager {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 4px 8px;
}

@media (min-width: 48rem) {
  .columns {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .split-view {
    grid-template-columns: minmax(0, 1fr) minmax(0, 2fr);
    align-items: start;
  }

  .split-list {
    position: sticky;
    top: 16px;
    max-height: max(33rem, 100vh - 14rem);
    overflow-y: auto;
    scrollbar-width: thin;
  }
}
