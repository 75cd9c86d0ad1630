import {dropDatabase} from '../../dev/database.js';

export default function dropTestDatabase() {
  return dropDatabase(process.env.TEST_DATABASE_URL);
}
