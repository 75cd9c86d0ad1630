export const DEMO_ACCOUNTS = {
  owner: 'patron@demo.example',
  staff: 'ofis@demo.example',
};
export const DEMO_PASSWORD = 'yolkasa-demo';
