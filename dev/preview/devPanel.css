#dev-panel {
  font:
    13px/18px Roboto,
    sans-serif;
  color: #c3cbcc;

  details {
    position: fixed;
    top: 0;
    right: 0;
    border-radius: 0 0 0 8px;
    background: #222728;
  }

  details[open] {
    width: 260px;
    padding: 8px 16px 16px;
  }

  summary {
    padding: 0 6px;
    font-size: 10px;
    line-height: 14px;
    cursor: pointer;
  }

  h2 {
    margin: 16px 0 4px;
    font-size: 11px;
    letter-spacing: 1px;
    text-transform: uppercase;
  }

  p {
    margin: 0 0 8px;
  }

  code,
  strong {
    display: block;
    color: #fff;
  }

  code {
    user-select: all;
  }

  .sign-in-code {
    font-size: 24px;
    line-height: 32px;
    letter-spacing: 4px;
  }

  a,
  button {
    display: block;
    margin-top: 8px;
    padding: 0;
    border: 0;
    background: none;
    color: #84c7c9;
    font: inherit;
    text-align: left;
    text-decoration: none;
    cursor: pointer;
  }

  .notifications {
    position: fixed;
    inset: 0 8px auto;

    button {
      width: 100%;
      padding: 12px 16px;
      border-radius: 16px;
      background: #353c3d;
      color: inherit;
    }
  }

  @media (min-width: 1060px) {
    details {
      inset: 16px auto auto calc(100% + 16px);
      border-radius: 8px;
      white-space: nowrap;
    }

    details[open] {
      white-space: normal;
    }
  }
}
