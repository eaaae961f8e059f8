import { Router } from "express";

export const createMissedVisitsRouter = () => Router();
