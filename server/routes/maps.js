import { Router } from "express";

export const createMapsRouter = () => Router();
