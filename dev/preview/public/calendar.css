.react-calendar {
  min-height: 340px;
  font: 14px Poppins-Medium;
}
.react-calendar button {
  min-width: 40px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.react-calendar button:disabled {
  opacity: 0.3;
  cursor: default;
}
.react-calendar abbr {
  text-decoration: none;
}
.react-calendar__navigation {
  display: flex;
  font: 16px Poppins-SemiBold;
}
.react-calendar .react-calendar__navigation__arrow {
  font-size: 26px;
}
.react-calendar__month-view__weekdays {
  padding: 6px 0;
  color: var(--muted);
  font-size: 12px;
  text-align: center;
}
.react-calendar .react-calendar__tile--now {
  box-shadow: inset 0 0 0 1px var(--muted);
}
.react-calendar .react-calendar__tile--active {
  background: var(--selected);
  color: var(--on-selected);
}
