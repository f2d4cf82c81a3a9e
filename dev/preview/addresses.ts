import {DEV_PORTS, LOOPBACK, type Ports} from '../ports';

// The screenshots run against a backend of their own, and name its ports in the address.
const given = new URLSearchParams(window.location.search).get('ports');

export const PORTS: Ports = given ? JSON.parse(given) : DEV_PORTS;
export const STAND_INS_URL = `http://${LOOPBACK}:${PORTS.standIns}`;
