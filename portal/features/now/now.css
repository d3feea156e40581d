.clock-card {
  container-type: inline-size;
  display: grid;
  place-content: center;
  justify-items: center;
  padding: 16px 12px;
  border: 1px solid var(--divider);
  border-radius: var(--radius-large);
  background: #000000;
  color: #f2f0fa;

  .time-digits {
    font-size: min(30cqw, 8rem);

    @media (min-width: 48rem) {
      font-size: 37cqw;
    }
  }

  .time-period {
    color: var(--text-secondary);
  }
}

.next-alarm {
  --icon-size: 18px;
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 4px 12px;
  border-radius: var(--radius-large);

  .icon {
    color: var(--primary);
  }
}

.clock-actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 12px;
  margin-top: 4px;
}

.player {
  padding: 20px;
}

.player-track {
  display: flex;
  align-items: center;
  gap: 16px;

  h2 {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }

  .button {
    margin: 0 0 -8px -12px;
  }
}

.artwork {
  --icon-size: 32px;
  display: grid;
  flex: none;
  place-items: center;
  overflow: hidden;
  width: 72px;
  height: 72px;
  border-radius: var(--radius-medium);
  background: var(--field);
  color: var(--primary);

  img {
    width: inherit;
    height: inherit;
    object-fit: cover;
  }
}

.seek-bar {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 4px 0;

  .slider {
    flex: 1;
    flex-direction: row-reverse;
    gap: 12px;
  }
}

.transport {
  --icon-size: 28px;
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 0 -8px;

  > .filled {
    --icon-size: 32px;
    width: clamp(64px, 20vw, 80px);
    height: 56px;
    border-radius: 20px;
  }

  > :is(.muted, .accent) {
    --icon-size: 24px;
  }
}

.sleep-timer-options {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;

  .button {
    min-height: var(--touch-size);
    padding: 0;
    border-radius: var(--radius-medium);
  }
}
