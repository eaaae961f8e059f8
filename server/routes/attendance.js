import { Router } from "express";

export const createAttendanceRouter = () => Router();
