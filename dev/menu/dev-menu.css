.dev-menu-toggle {
  position: fixed;
  top: 50%;
  left: 0;
  padding: 10px 0;
  border: 0;
  border-radius: 0 6px 6px 0;
  background: #55665b;
  color: #fff;
  font: 600 9px/12px system-ui;
  opacity: 0.6;
  cursor: pointer;
  writing-mode: vertical-rl;
}

.dev-menu {
  position: fixed;
  top: 50%;
  left: 20px;
  display: grid;
  gap: 10px;
  width: 240px;
  padding: 16px;
  border-radius: 12px;
  background: #fff;
  box-shadow: 0 6px 24px #0006;
  color: #14201a;
  font: 14px system-ui;
  transform: translateY(-50%);
}

.dev-menu button {
  padding: 8px;
  font: inherit;
}
