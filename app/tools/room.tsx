export { RoomCheckScreen as default } from '../../src/components/room/RoomCheckScreen';
