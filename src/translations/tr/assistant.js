export default {open: 'Asistanla konuş'};
